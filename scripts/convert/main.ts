import { convertFiles } from './convertFiles';
import { SCORE_FORMATS } from './scoreFormats';

const CONVERTERS = { ...SCORE_FORMATS };

void convertFiles(process.argv.slice(2), CONVERTERS, console).then((exitCode) => {
  process.exitCode = exitCode;
});
