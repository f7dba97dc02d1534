export { InventoryScreen as default } from '@/components/stock/inventory-screen';
