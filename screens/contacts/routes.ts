import { ContactDetailScreen } from "./ContactDetailScreen";
import { ContactFormScreen } from "./ContactFormScreen";

export const contactRoutes = { ContactDetail: ContactDetailScreen, ContactForm: ContactFormScreen };
