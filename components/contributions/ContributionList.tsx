import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useContributions } from "../../hooks/useContributions";
import { Button } from "../button/Button";
import { EmptyState } from "../feedback/EmptyState";
import { ContributionCard } from "./ContributionCard";
import { SubmissionList } from "./SubmissionList";

export function ContributionList() {
  const { t } = useTranslation("contributions");
  const query = useContributions();
  return (
    <SubmissionList
      query={query}
      items={query.data?.pages.flatMap((page) => page.definitions)}
      getKey={(definition) => definition.id}
      renderCard={(definition) => <ContributionCard definition={definition} />}
      emptyState={
        <EmptyState icon="contributions" title={t("empty.title")} message={t("empty.message")}>
          <Button label={t("empty.action")} onPress={() => router.dismissTo("/search")} />
        </EmptyState>
      }
    />
  );
}
