export { MaterialsScreen as default } from '@/components/materials/materials-screen';
