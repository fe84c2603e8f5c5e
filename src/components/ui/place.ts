import type { Href } from "expo-router";
import { createContext } from "react";

/** What a `Screen` knows of navigation. The kit imports no router, so that a browser's Sign-in need not load one. */
export type Place = { inFront: boolean; goBack: (withoutHistory: Href) => void };

export const PlaceContext = createContext<Place>({ inFront: true, goBack() {} });
