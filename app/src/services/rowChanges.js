// On a phone, nothing but this app writes its rows.
export const onRowChanged = null;
