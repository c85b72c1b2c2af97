import { PaymentFormScreen } from "./PaymentFormScreen";

export const paymentRoutes = { PaymentForm: PaymentFormScreen };
