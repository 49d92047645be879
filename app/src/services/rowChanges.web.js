/** Another tab's write. Without it, two open tabs would overwrite each other's stars. */
export const onRowChanged = (listener) =>
  window.addEventListener('storage', ({ key }) => listener(key));
