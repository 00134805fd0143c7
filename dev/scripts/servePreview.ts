import { startStandIn } from '../stand-in/standIn';
import { previewDir } from './paths';

const port = process.env.PORT || '8080';

startStandIn({ port: Number(port), site: previewDir }).then(
  ({ url }) => console.log(`\nAdtiller is running at ${url}\nPress Ctrl+C to stop.`),
  (error: Error) => {
    console.error(`Could not serve on port ${port}: ${error.message}\nSet PORT to a free port.`);
    process.exitCode = 1;
  },
);
