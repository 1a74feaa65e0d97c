import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { language } from "@/lib/i18n";
import { keepProfile } from "@/lib/session/session";
import { useWholeList } from "./use-list";
import { useSignedIn, useApi } from "./use-signed-in";

export const PROFILE_KEY = ["profile"];

/** Keeps the stored profile fresh, and tells the server the language that pushes and SMS are to use. */
export function useProfileSync(): void {
  const { api, choices } = useSignedIn();
  useTranslation();
  const wanted = { language: language(), biometricsEnabled: choices.biometrics ?? false };
  useQuery({
    queryKey: [...PROFILE_KEY, "me", wanted],
    staleTime: 0,
    meta: { isStored: false },
    async queryFn() {
      const profile = await api.profile();
      const isInStep =
        profile.language === wanted.language && profile.biometricsEnabled === wanted.biometricsEnabled;
      await keepProfile(isInStep ? profile : await api.changeProfile(wanted));
      return null;
    },
  });
}

export const useCvEntries = () => useWholeList([...PROFILE_KEY, "cv"], useApi().listCvEntries);

export const useDocuments = () => useWholeList([...PROFILE_KEY, "documents"], useApi().listDocuments);
