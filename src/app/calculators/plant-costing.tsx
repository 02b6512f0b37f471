export { PlantCostingScreen as default } from '../../components/tools/PlantCostingScreen';
