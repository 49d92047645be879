/** Desktop browsers, and any page served over plain http, have no share sheet. */
export async function offerLink({ title, url }) {
  if (!navigator.share) return false;
  try {
    await navigator.share({ title, url });
  } catch (error) {
    // The user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  }
  return true;
}
