import { combineSlices } from "@reduxjs/toolkit";

import { chatSlice } from "./chatSlice";
import { connectionSlice } from "./connectionSlice";
import { fileQueueSlice } from "./fileQueueSlice";
import { preferencesSlice } from "./preferencesSlice";
import { recordsSlice } from "./recordsSlice";
import { sessionSlice } from "./sessionSlice";
import { writeQueueSlice } from "./writeQueueSlice";

export const rootReducer = combineSlices(
  chatSlice,
  connectionSlice,
  fileQueueSlice,
  preferencesSlice,
  recordsSlice,
  sessionSlice,
  writeQueueSlice,
);
