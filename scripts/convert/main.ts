import { AUDIO_FORMATS } from './audioFormats';
import { convertFiles } from './convertFiles';
import { PAGE_FORMATS } from './pageFormats';
import { SCORE_FORMATS } from './scoreFormats';

const CONVERTERS = { ...PAGE_FORMATS, ...SCORE_FORMATS, ...AUDIO_FORMATS };

void convertFiles(process.argv.slice(2), CONVERTERS, console).then((exitCode) => {
  process.exitCode = exitCode;
});
