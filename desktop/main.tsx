import { createRoot } from 'react-dom/client';
import App from '../App';
import { DropHint } from './DropHint';
import './page.css';
import { openBrowserPorts } from './ports';

createRoot(document.getElementById('root')!).render(
  <App openPorts={openBrowserPorts} basePath={location.pathname}>
    <DropHint />
  </App>,
);
