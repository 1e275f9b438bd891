import type { Favourite } from '../../../entities/favourite/model/favourite';
import {
  getFavouriteText,
  type FavouriteText,
} from '../../../entities/favourite/model/favouriteText';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import type { BusStop } from '../../../entities/stop/model/busStop';

interface FavouriteStop extends FavouriteText {
  stop: BusStop | undefined;
  /** True when the stop data is downloaded and no longer has the stop. */
  isWithdrawn: boolean;
}

export function useFavouriteStop(favourite: Favourite): FavouriteStop {
  const network = useNetworkStore((state) => state.network);
  const stop = network?.stopsByCode.get(favourite.stopCode);
  return { ...getFavouriteText(favourite, stop), stop, isWithdrawn: network !== null && !stop };
}
