import type * as Phone from './notices';

// A browser guides only while it is on screen, so it has no use for notices.
export const askForNotices: typeof Phone.askForNotices = async () => {};
export const showNotice: typeof Phone.showNotice = () => {};
export const dismissNotice: typeof Phone.dismissNotice = () => {};
