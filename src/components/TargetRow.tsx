import type {Target} from '../api/targets';
import {CampaignRow} from './CampaignRow';
import {EventRow} from './EventRow';
import {GuideRow} from './GuideRow';
import type {RowOptions} from './MediaRow';
import {PlaceRow} from './PlaceRow';
import {VenueRow} from './VenueRow';

interface TargetRowProps extends RowOptions {
  target: Target;
}

export function TargetRow({target, ...options}: TargetRowProps) {
  switch (target.type) {
    case 'venue':
      return <VenueRow venue={target.summary} {...options} />;
    case 'place':
      return <PlaceRow place={target.summary} {...options} />;
    case 'event':
      return <EventRow event={target.summary} {...options} />;
    case 'campaign':
      return <CampaignRow campaign={target.summary} {...options} />;
    case 'guide':
      return <GuideRow guide={target.summary} {...options} />;
  }
}
