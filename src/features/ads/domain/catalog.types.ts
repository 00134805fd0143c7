export interface PromotedApp {
  adamId: number;
  name: string;
  developer: string;
}

/** A custom product page that is visible in the store. */
export interface ProductPage {
  id: string;
  name: string;
}

export interface Creative {
  id: number;
  productPageId: string | null;
}

/** Ties a creative to an ad group. */
export interface Ad {
  id: number;
  creativeId: number;
}
