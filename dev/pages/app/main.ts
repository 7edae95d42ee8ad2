import { browserPorts, mountApp } from '../../../app/src/entry/browser';
import '../../../app/web/page.css';
import { trayCamera } from '../../workbench/tray-camera';

mountApp({ ...browserPorts(trayCamera()), links: { prefixes: [location.origin], basePath: 'app' } });
