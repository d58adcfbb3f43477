import { Fragment, type PropsWithChildren } from "react";
import { Divider } from "react-native-paper";

import { Card } from "@/components/Card";
import type { Match } from "@/lib/api/types";

import { MatchRow } from "./MatchRow";

/** `children` is the last row. */
type MatchListProps = PropsWithChildren<{
  matches: Match[];
  getValue?: (match: Match) => string | undefined;
  onChoose: (match: Match) => void;
}>;

export function MatchList({ matches, getValue, onChoose, children }: MatchListProps) {
  return (
    <Card hasRows>
      {matches.map((match, index) => (
        <Fragment key={match.catalogId ?? index}>
          <MatchRow match={match} value={getValue?.(match)} onPress={() => onChoose(match)} />
          <Divider />
        </Fragment>
      ))}
      {children}
    </Card>
  );
}
