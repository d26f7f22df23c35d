import {checkServerPackages} from '../../scripts/prerequisites';
import {buildBundle} from './bundle';

export default function prepareTestRun(): void {
  checkServerPackages();
  buildBundle();
}
