import { registerApp } from '@/runtime/registerApp';
import { createServices } from '@/services/createServices';

registerApp(createServices());
