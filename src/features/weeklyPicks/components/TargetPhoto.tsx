import type {ComponentProps} from 'react';

import type {Target} from '../../../api/targets';
import {Photo} from '../../../components/Photo';
import {contentVisuals} from '../../../theme/visuals';

type TargetPhotoProps = ComponentProps<typeof Photo> & {target: Target};

export function TargetPhoto({
  target: {type, summary},
  ...photoProps
}: TargetPhotoProps) {
  return (
    <Photo
      {...photoProps}
      image={'photo' in summary ? summary.photo : summary.cover}
      visual={contentVisuals[type]}
    />
  );
}
