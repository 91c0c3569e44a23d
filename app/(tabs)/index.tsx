import { ErrorState } from "../../components/feedback/ErrorState";
import { DayCard } from "../../components/home/DayCard";
import { HomeHeader } from "../../components/home/HomeHeader";
import { LatestSection } from "../../components/home/LatestSection";
import { PicksSkeleton } from "../../components/home/PicksSkeleton";
import { RandomWordButton } from "../../components/home/RandomWordButton";
import { SecondaryPicks } from "../../components/home/SecondaryPicks";
import { PullToRefresh } from "../../components/screen/PullToRefresh";
import { Screen } from "../../components/screen/Screen";
import { ScreenScrollView } from "../../components/screen/ScreenScrollView";
import { useHomeContent } from "../../hooks/useHomeContent";

export default function HomeRoute() {
  const { today, picks, picksError, latestWords, latestError, refetchAll } = useHomeContent();
  return (
    <Screen>
      <HomeHeader date={today} />
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refetchAll} />}>
        {picks && <DayCard word={picks.day} />}
        {picks && <SecondaryPicks week={picks.week} popular={picks.popular} />}
        {!picks && !picksError && <PicksSkeleton />}
        {picksError && <ErrorState error={picksError} onRetry={refetchAll} />}
        <RandomWordButton />
        {!latestError && <LatestSection words={latestWords} />}
        {latestError && !picksError && <ErrorState error={latestError} onRetry={refetchAll} />}
      </ScreenScrollView>
    </Screen>
  );
}
