import type { Icon } from 'iconsax-react-nativejs';
import Airplane from 'iconsax-react-nativejs/dist/esm/Airplane';
import Bag2 from 'iconsax-react-nativejs/dist/esm/Bag2';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Brush from 'iconsax-react-nativejs/dist/esm/Brush';
import Bus from 'iconsax-react-nativejs/dist/esm/Bus';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Game from 'iconsax-react-nativejs/dist/esm/Game';
import GasStation from 'iconsax-react-nativejs/dist/esm/GasStation';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import House from 'iconsax-react-nativejs/dist/esm/House';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import MoreSquare from 'iconsax-react-nativejs/dist/esm/MoreSquare';
import Musicnote from 'iconsax-react-nativejs/dist/esm/Musicnote';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Pet from 'iconsax-react-nativejs/dist/esm/Pet';
import Reserve from 'iconsax-react-nativejs/dist/esm/Reserve';
import ShoppingCart from 'iconsax-react-nativejs/dist/esm/ShoppingCart';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import type { Category } from '../../models/Category';

export const CATEGORY_ICON_COMPONENTS: Record<Category['icon'], Icon> = {
  food: Reserve,
  travel: Bus,
  rent: House,
  bills: Flash,
  shopping: Bag2,
  health: Health,
  family: People,
  other: MoreSquare,
  coffee: Coffee,
  groceries: ShoppingCart,
  fuel: GasStation,
  car: Car,
  flight: Airplane,
  phone: Mobile,
  education: Teacher,
  work: Briefcase,
  gift: Gift,
  games: Game,
  pet: Pet,
  fitness: Weight,
  savings: Coin,
  card: Card,
  music: Musicnote,
  tools: Brush,
};
