// The choices belong to the account, so a browser can change them for the user's phones.

export const askForPush = async () => true;

export const pushAddress = async () => undefined;

export const listenToPush = () => () => undefined;
