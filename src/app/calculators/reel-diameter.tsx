export { ReelDiameterScreen as default } from '../../components/tools/ReelDiameterScreen';
