import '@fontsource-variable/cairo/index.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/surfaces.css';
import './styles/pages.css';
import { createRoot } from 'react-dom/client';
import { App } from './App';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
