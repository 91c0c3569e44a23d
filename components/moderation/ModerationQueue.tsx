import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, SPACING } from "../../constants/layout";
import {
  moderationQueueNameSchema,
  type ModerationItem,
  type ModerationQueueName,
} from "../../contract/moderation";
import { useModerationQueue } from "../../hooks/useModeration";
import { SubmissionList } from "../contributions/SubmissionList";
import { EmptyState } from "../feedback/EmptyState";
import { SegmentedControl } from "../field/SegmentedControl";
import { ModerationCard } from "./ModerationCard";

/** Changes when the word is published, which discards a spelling correction that no longer applies. */
function getCardKey({ definition, isNewWord }: ModerationItem): string {
  return `${definition.id}:${isNewWord}`;
}

export function ModerationQueue() {
  const { t } = useTranslation("moderation");
  const [selectedQueue, setSelectedQueue] = useState<ModerationQueueName>("pending");
  const query = useModerationQueue(selectedQueue);
  const pages = query.data?.pages;

  const options = moderationQueueNameSchema.options.map((queue) => {
    const name = t(`queues.${queue}`);
    const itemCount = pages?.[0]?.[`${queue}Count`];
    return { value: queue, label: itemCount === undefined ? name : `${name} · ${itemCount}` };
  });

  return (
    <>
      <View style={styles.queuePicker}>
        <SegmentedControl
          label={t("queueLabel")}
          options={options}
          value={selectedQueue}
          onChange={setSelectedQueue}
        />
      </View>
      <SubmissionList
        key={selectedQueue}
        query={query}
        items={query.isPlaceholderData ? undefined : pages?.flatMap((page) => page.items)}
        getKey={getCardKey}
        renderCard={(item) => <ModerationCard item={item} />}
        emptyState={
          <EmptyState icon="check" title={t("empty.title")} message={t(`empty.${selectedQueue}`)} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  queuePicker: { paddingHorizontal: SPACING.margin, paddingBottom: CARD_GAP },
});
