/** Runs in the page: each reply's times are moved by as much as the device is ahead of the server. */
function moveReplyTimes() {
  const { getAllResponseHeaders } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.getAllResponseHeaders = function () {
    const ahead = Date.now() - Date.parse(this.getResponseHeader('date'));
    const moved = (time) => new Date(Date.parse(time) + ahead);
    return getAllResponseHeaders
      .call(this)
      .replace(/(?<=^date: ).+/m, (time) => moved(time).toUTCString())
      .replace(/(?<="readAt":")[^"]+/g, (time) => moved(time).toISOString());
  };
}

/**
 * Has the server's time follow this device's. Otherwise "This device's clock is wrong" appears
 * whenever the first reply does, and moves the page under a test's pointer.
 */
export const keepServerInTime = (page) => page.addInitScript(moveReplyTimes);
