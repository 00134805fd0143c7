import { exportPreview } from './expo';

console.log('Building the browser preview. The first build takes about a minute.');
exportPreview();
