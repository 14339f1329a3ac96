// An image is also a request to the server.
const PIECES_PER_IMAGE = 10;

/**
 * The start of a mail's blocks, with about `count` pieces (runs of text, cells, images) however they are nested,
 * and whether there `isMore`. Thousands of views at once would freeze a phone.
 */
export function firstPieces(blocks, count) {
  let left = count;
  let isMore = false;

  function takeWhileAnyLeft(items, take) {
    const taken = [];
    while (taken.length < items.length && left > 0) taken.push(take(items[taken.length]));
    isMore ||= taken.length < items.length;
    return taken;
  }

  function takeImage(image) {
    left -= PIECES_PER_IMAGE;
    return image;
  }

  function takeBlock(block) {
    const taken = {
      ...block,
      ...(block.blocks && { blocks: takeBlocks(block.blocks) }),
      ...(block.rows && { rows: takeWhileAnyLeft(block.rows, takeBlocks) }),
      ...(block.images && { images: takeWhileAnyLeft(block.images, takeImage) }),
    };
    left -= block.runs?.length ?? 1;
    return taken;
  }

  const takeBlocks = (some) => takeWhileAnyLeft(some, takeBlock);

  return { blocks: takeBlocks(blocks), isMore };
}
