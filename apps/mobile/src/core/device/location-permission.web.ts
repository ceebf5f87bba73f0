/** A browser asks by itself, when a position is first read. */
export const askForLocation = async (): Promise<boolean> => true;
