// Expo's own would load React's renderer last, when it could run while the app is still on its way.
import { createRoot } from 'react-dom/client';

export const showApp = (App) => createRoot(document.getElementById('root')).render(<App />);
