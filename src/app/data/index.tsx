export { YourDataScreen as default } from '@/components/data/your-data-screen';
