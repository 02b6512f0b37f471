export { TwoPlyRollScreen as default } from '../../components/tools/TwoPlyRollScreen';
