import { admission } from "./admission";
import { calculator } from "./calculator";
import { candidate } from "./candidate";
import { catalogue } from "./catalogue";
import { common } from "./common";
import { explore } from "./explore";
import { home } from "./home";
import { lists } from "./lists";
import { robot } from "./robot";
import { settings } from "./settings";

export const en = {
  admission,
  calculator,
  candidate,
  catalogue,
  common,
  explore,
  home,
  lists,
  robot,
  settings,
};
