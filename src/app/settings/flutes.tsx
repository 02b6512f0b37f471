export { FluteFactorsScreen as default } from '../../components/settings/FluteFactorsScreen';
