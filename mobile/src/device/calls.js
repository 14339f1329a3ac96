import { requireOptionalNativeModule } from 'expo';
import { AppRegistry, Linking, PermissionsAndroid } from 'react-native';

// Without it, the caller's card stays until it is tapped or times out, as nothing says that the ringing has ended.
const PHONE_STATE = 'android.permission.READ_PHONE_STATE';
const FOR_WITHHELD_NUMBERS = [PHONE_STATE, 'android.permission.READ_CALL_LOG', 'android.permission.ANSWER_PHONE_CALLS'];

function callScreening(native) {
  const requests = {
    async screening() {
      await native.requestScreeningRole();
      if (native.holdsScreeningRole()) await PermissionsAndroid.request(PHONE_STATE);
    },
    overlay: () => native.openOverlaySettings(),
    async callLog() {
      const answers = Object.values(await PermissionsAndroid.requestMultiple(FOR_WITHHELD_NUMBERS));
      if (answers.includes(PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN)) await Linking.openSettings();
    },
  };

  return {
    /** `decide(number)` resolves to `{reject, card}`. If it fails or takes four seconds, the call rings. */
    onCall: (decide) =>
      AppRegistry.registerHeadlessTask('InroIncomingCall', () => async ({ callId, number }) => {
        const { reject, card } = await decide(number);
        await native.answer(callId, reject, card);
      }),
    permissions: async () => ({
      screening: native.holdsScreeningRole(),
      overlay: native.canDrawOverlay(),
      callLog: (await Promise.all(FOR_WITHHELD_NUMBERS.map((name) => PermissionsAndroid.check(name)))).every(Boolean),
    }),
    request: (name) => requests[name](),
  };
}

/** `calls` is null where the platform lets no app screen calls. */
export function callAdapters(native = requireOptionalNativeModule('InroCalls')) {
  return { dial: (address) => Linking.openURL(address), calls: native && callScreening(native) };
}
