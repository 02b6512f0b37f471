export { CartonScreen as default } from '../../components/carton/CartonScreen';
