import { createRoot } from 'react-dom/client';

import { loadFonts } from '../stand-ins/display';
import { ControlPanel } from './ControlPanel';

export function renderControlPanel(): void {
  void loadFonts();
  createRoot(document.getElementById('root') as HTMLElement).render(<ControlPanel />);
}
