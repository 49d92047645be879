// On a phone, a gesture cancels the press under it by itself.
export {};
