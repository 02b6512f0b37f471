export { HubScreen as default } from '../../components/tools/HubScreen';
