export { GsmToWeightScreen as default } from '../../components/tools/GsmToWeightScreen';
