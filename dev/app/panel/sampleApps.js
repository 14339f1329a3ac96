export const UNWANTED_APPS = ['com.example.screenrecorder', 'com.example.filedrop'];
export const REQUIRED_APP = 'com.example.antivirus';
