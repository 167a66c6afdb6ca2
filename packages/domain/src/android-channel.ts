/** The app creates this notification channel, and the server names it in each FCM message. */
export const ANDROID_CHANNEL_ID = 'tables';
