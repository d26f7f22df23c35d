import type {ComponentProps} from 'react';

import type {Target} from '../../../api/targets';
import {Photo} from '../../../components/Photo';
import {getTargetImagery} from '../../../components/targetImagery';

type TargetPhotoProps = ComponentProps<typeof Photo> & {target: Target};

export function TargetPhoto({target, ...photoProps}: TargetPhotoProps) {
  return <Photo {...photoProps} {...getTargetImagery(target)} />;
}
