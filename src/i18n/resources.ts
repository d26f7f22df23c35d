// One line per namespace. The exported name is the namespace's name.
export {common} from './locales/common';
export {allergens} from './locales/allergens';
export {app} from './locales/app';
export {hours} from './locales/hours';
export {location} from './locales/location';
export {auth} from './locales/auth';
export {pendingWrites} from './locales/pendingWrites';
export {profile} from './locales/profile';
export {stamps} from './locales/stamps';
export {content} from './locales/content';
export {events} from './locales/events';
export {campaigns} from './locales/campaigns';
export {places} from './locales/places';
export {guides} from './locales/guides';
export {stories} from './locales/stories';
export {favourites} from './locales/favourites';
