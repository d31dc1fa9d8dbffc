/** Only on Android does the app's code go on running once the driver has closed it. */
export function watchClosing() {}
