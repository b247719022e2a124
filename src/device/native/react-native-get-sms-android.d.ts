declare module 'react-native-get-sms-android' {
  /** `NativeModules.Sms`, which exists on Android only. `filter` and `rows` are JSON. */
  const SmsAndroid: {
    list(
      filter: string,
      onFailure: (message: string) => void,
      onSuccess: (count: number, rows: string) => void,
    ): void;
  };
  export default SmsAndroid;
}
