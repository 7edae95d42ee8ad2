import { browserPorts, mountApp } from '../src/entry/browser';

mountApp(browserPorts());
