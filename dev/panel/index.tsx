import {renderRoot} from '../browser/renderRoot';
import {Panel} from './Panel';

renderRoot(<Panel />);
