export { GsmScreen as default } from '../../components/tools/GsmScreen';
