import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBug } from '@fortawesome/free-solid-svg-icons/faBug';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faStairs } from '@fortawesome/free-solid-svg-icons/faStairs';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

/** Imported by path, because Metro would otherwise bundle the whole icon set. */
export const icons = {
  arrow: faLocationArrow,
  back: faChevronLeft,
  ban: faBan,
  check: faCircleCheck,
  clock: faClock,
  close: faXmark,
  code: faCode,
  collapse: faChevronUp,
  crown: faCrown,
  dice: faDice,
  expand: faChevronDown,
  external: faArrowUpRightFromSquare,
  filters: faSliders,
  forward: faChevronRight,
  globe: faGlobe,
  haptics: faMobileScreen,
  heart: faHeart,
  history: faClockRotateLeft,
  home: faHouse,
  info: faCircleInfo,
  lock: faLock,
  minus: faMinus,
  pin: faLocationDot,
  plus: faPlus,
  privacy: faShieldHalved,
  report: faBug,
  reset: faRotateLeft,
  search: faMagnifyingGlass,
  settings: faGear,
  share: faArrowUpFromBracket,
  signOut: faArrowRightFromBracket,
  stairs: faStairs,
  star: faStar,
  terms: faFileLines,
  trash: faTrash,
  unlock: faLockOpen,
  user: faUser,
  utensils: faUtensils,
  walk: faPersonWalking,
  warning: faTriangleExclamation,
};

export type IconName = keyof typeof icons;
