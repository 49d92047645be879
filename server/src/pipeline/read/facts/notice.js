/** `{id, facts}`, or `{id, reason}` if `parseFacts` throws: one bad row costs only its notice. */
export function parseNotice(id, parseFacts) {
  try {
    return { id, facts: parseFacts() };
  } catch (error) {
    return { id, reason: error.message };
  }
}
