import pino from 'pino';

// Messages and fields of errors can quote what people wrote or typed, so only the kind and the frames are kept.
function describeError(error) {
  return {
    type: error.name,
    code: error.code,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .+/gm)
      ?.map((frame) => frame.trim()),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

export const createLog = (level, destination) => pino({ level, serializers: { error: describeError } }, destination);
