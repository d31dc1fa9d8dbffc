/** Only a browser holds sound back. */
export const useSoundBlocked = () => false;
