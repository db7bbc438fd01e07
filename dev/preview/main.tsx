// A narrow window shows the app. A wide one shows the panel, whose phone frame
// is an iframe of this same page. `?panel` forces the panel.

import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_PANEL_WIDTH = 800;

// A phone has its fonts at launch. A browser would wait for the first text.
for (const font of document.fonts) void font.load();

const isPanel =
  window.innerWidth >= MIN_PANEL_WIDTH || location.search === '?panel';
const { default: Root } = isPanel
  ? await import('./panel/Panel')
  : await import('./PreviewApp');

createRoot(document.getElementById('root') as HTMLElement).render(<Root />);
