import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';

export const modeIcons = {
  car: Car,
  foot: Footprints,
  train: TrainFront,
  bus: Bus,
  flight: Plane,
  ferry: Ship,
};
