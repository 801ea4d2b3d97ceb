import {
  formatLocalDay,
  type ImportIssue,
  shortenText,
  type SkipReason,
  type WarningReason,
} from "@palmares/core/import-export";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

const INLINE_ISSUE_COUNT = 3;
const MAX_QUOTED_LENGTH = 40;

type Issue = ImportIssue<SkipReason | WarningReason>;

interface IssueSectionProps {
  kind: "skipped" | "warnings";
  issues: readonly Issue[];
}

function IssueRow({ issue }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { reason, lineNumber, gameName, localTimeMs } = issue;
  const value = shortenText(issue.value ?? "", MAX_QUOTED_LENGTH);
  const location = [
    lineNumber !== null && t("importExport.issues.line", { number: lineNumber }),
    gameName && shortenText(gameName, MAX_QUOTED_LENGTH),
    localTimeMs !== null && formatDay(formatLocalDay(localTimeMs), "short"),
  ];
  const reasonText = t(`importExport.issues.reasons.${reason}`, { value });
  const locationText = location.filter(Boolean).join(" · ");
  return (
    <ListRow title={locationText || reasonText} subtitle={locationText ? reasonText : undefined} />
  );
}

/** The first few issues, with the rest in a sheet. */
export function IssueSection({ kind, issues }: IssueSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = issues.length;
  if (count === 0) return null;

  const title = t(`importExport.issues.${kind}`, { count });
  return (
    <Section title={title}>
      {issues.slice(0, INLINE_ISSUE_COUNT).map((issue, index) => (
        <IssueRow key={index} issue={issue} />
      ))}
      {count > INLINE_ISSUE_COUNT && (
        <Button
          variant="link"
          label={t("importExport.issues.showAll", { count })}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} isScrollable={false}>
        <FlashList data={issues} renderItem={({ item }) => <IssueRow issue={item} />} />
      </Sheet>
    </Section>
  );
}
